import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { ConfirmContext, type ConfirmOptions } from '../../hooks/useConfirm';
import { useCredentials } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface ConfirmRequest extends ConfirmOptions {
  resolve(isConfirmed: boolean): void;
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const credentials = useCredentials();

  // A request must not outlive the session whose data it names.
  useEffect(() => setRequest(null), [credentials]);
  // Declines a request that is replaced or dropped. After an answer it has no effect.
  useEffect(() => () => request?.resolve(false), [request]);

  const confirm = useCallback(
    (options: ConfirmOptions) =>
      new Promise<boolean>(resolve => setRequest({ ...options, resolve })),
    [],
  );

  function resolveRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog title={request.title} onClose={() => resolveRequest(false)}>
          <Text color="textMuted" style={styles.message}>
            {request.message}
          </Text>
          <Button
            label={request.confirmLabel}
            variant={request.destructive ? 'danger' : 'primary'}
            onPress={() => resolveRequest(true)}
          />
          <Button
            label={request.cancelLabel ?? 'Cancel'}
            variant="secondary"
            onPress={() => resolveRequest(false)}
          />
        </Dialog>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.sm } });
