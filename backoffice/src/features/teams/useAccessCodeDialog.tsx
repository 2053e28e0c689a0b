import { useState } from 'react';
import { api, type Schemas } from '../../api/client';
import { useNotify } from '../../hooks/useNotify';
import { AccessCodeDialog } from './AccessCodeDialog';

/** `issueCode` opens `dialog` once the server has issued the code. */
export function useAccessCodeDialog() {
  const { notifyError } = useNotify();
  const [issued, setIssued] = useState<{
    accessCode: Schemas['AccessCode'];
    requestedAt: number;
  }>();
  const mutation = api.useMutation('post', '/admin/users/{id}/access-codes', {
    onError: notifyError,
  });

  function issueCode(id: string) {
    const requestedAt = Date.now();
    // Of two overlapping requests, the one that the server handles last would revoke the other's code.
    if (!mutation.isPending) {
      mutation.mutate(
        { params: { path: { id } } },
        { onSuccess: accessCode => setIssued({ accessCode, requestedAt }) },
      );
    }
  }

  const dialog = issued && (
    <AccessCodeDialog
      {...issued}
      isRenewing={mutation.isPending}
      onRenew={() => issueCode(issued.accessCode.userId)}
      onClose={() => setIssued(undefined)}
    />
  );
  return { issueCode, dialog };
}
