import { passwordLength } from '@fluebook/contract';
import type { ZxcvbnFactory } from '@zxcvbn-ts/core';

const LEAST_SCORE = 3;

async function loadEstimator(): Promise<ZxcvbnFactory> {
  const [core, common, english] = await Promise.all([
    import('@zxcvbn-ts/core'),
    import('@zxcvbn-ts/language-common'),
    import('@zxcvbn-ts/language-en'),
  ]);
  return new core.ZxcvbnFactory({
    dictionary: { ...common.dictionary, ...english.dictionary },
    graphs: common.adjacencyGraphs,
    translations: english.translations,
  });
}

// The word lists are large, and most days nobody sets a password.
let estimator: Promise<ZxcvbnFactory> | undefined;

/** A name as written, run together, and word by word. */
function spellings(name: string): string[] {
  const words = name.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  return [name, words.join(''), ...words];
}

/** Why a new password won't do, or null. `names` are what a guesser would know. */
export async function passwordProblem(
  password: string,
  names: string[],
): Promise<string | null> {
  if (Array.from(password).length < passwordLength.min) {
    return `Use at least ${passwordLength.min} characters.`;
  }
  estimator ??= loadEstimator();
  const { score, feedback } = (await estimator).check(
    password,
    names.flatMap(spellings),
  );
  return score < LEAST_SCORE
    ? `That password is too easy to guess. ${
        feedback.warning ?? 'Add another word or two.'
      }`
    : null;
}
