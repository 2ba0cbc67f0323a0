import { resetRequestSchema } from '@fluebook/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { postReset } from '../../../services/api/endpoints/auth.api';
import { useRuntime, useTask } from '../../../services/state';

export function useForgotPassword(email: string) {
  const { client } = useRuntime();
  const [askedFor, setAskedFor] = useState<string>();
  const form = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email },
  });

  const ask = useTask(
    form.handleSubmit(async request => {
      await postReset(client.send, request);
      setAskedFor(request.email);
    }),
    { inline: true },
  );

  return { control: form.control, ask, askedFor };
}
