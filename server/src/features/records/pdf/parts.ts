import type {
  Content,
  ContentText,
  CustomTableLayout,
  TableCell,
} from 'pdfmake/interfaces';

export const ink = {
  text: '#1b2433',
  quiet: '#4b5565',
  rule: '#c5cdd8',
  brand: '#0b4f9e',
};

export const tones = {
  neutral: { color: ink.text, fillColor: '#edf1f6' },
  success: { color: '#14532d', fillColor: '#dcfce7' },
  warning: { color: '#8a3c0b', fillColor: '#fef3c7' },
  danger: { color: '#a11212', fillColor: '#fde3e3' },
};

const ruled: CustomTableLayout = {
  hLineWidth: () => 0.5,
  vLineWidth: () => 0.5,
  hLineColor: ink.rule,
  vLineColor: ink.rule,
  paddingLeft: () => 5,
  paddingRight: () => 5,
  paddingTop: () => 5,
  paddingBottom: () => 4,
};

/** What somebody typed. Breaking a very long run of letters is slow unless it is given places to break. */
export const typed = (text: string): ContentText => ({
  text: text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .replace(/\S{48}(?=\S)/gu, '$&\u200b'),
});

const CONTENT_WIDTH = 515;
const CELL_FRAME = 10.5;

/** Each `*` takes a share of the width that is left. pdfmake's own would grow to fit a long word. */
export function grid(
  widths: (number | '*')[],
  body: TableCell[][],
  options: { headerRows?: number; dontBreakRows?: boolean } = {},
): Content {
  const fixed = widths.filter(width => width !== '*');
  const left = fixed.reduce(
    (rest, width) => rest - width,
    CONTENT_WIDTH - CELL_FRAME * widths.length,
  );
  const share = left / (widths.length - fixed.length);
  return {
    table: {
      widths: widths.map(width => (width === '*' ? share : width)),
      body,
      ...options,
    },
    layout: ruled,
    marginBottom: 8,
  };
}

export const columnTitles = (titles: string[]): TableCell[] =>
  titles.map(text => ({ text, bold: true, fontSize: 7.5, ...tones.neutral }));

export const fact = (label: string, ...lines: string[]): Content => ({
  stack: [
    {
      text: label,
      bold: true,
      fontSize: 7.5,
      color: ink.quiet,
      marginBottom: 2,
    },
    ...lines.map(typed),
  ],
});

export const heading = (text: string): Content => ({
  text,
  bold: true,
  fontSize: 11,
  color: ink.brand,
  margin: [0, 6, 0, 4],
  headlineLevel: 1,
});

export const banner = (
  tone: keyof typeof tones,
  title: string,
  ...lines: string[]
): Content =>
  grid(
    ['*'],
    [
      [
        {
          stack: [
            { text: title, bold: true, fontSize: 11 },
            ...lines.map(typed),
          ],
          margin: 3,
          ...tones[tone],
        },
      ],
    ],
  );

/** pdfmake drops whatever it may not break and can't fit on a page, so only short text is kept whole. */
export const areShort = (texts: string[]) =>
  texts.every(text => text.length < 300 && text.split(/[\r\n]/).length < 10);
