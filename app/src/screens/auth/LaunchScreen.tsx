import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Art, Column, Pending } from '../../components';
import type { PendingQuery } from '../../components/Pending';
import { useOnline } from '../../services/online';
import { colors, space } from '../../theme';

/** Continues the splash screen while the session is read, and offers a retry if the account cannot be. */
export function LaunchScreen({ account }: { account?: PendingQuery }): ReactNode {
  const online = useOnline();
  const stuck = account && (!online || account.error !== null);
  return (
    <Column grow justify="center" align={stuck ? 'stretch' : 'center'} style={styles.screen}>
      {stuck ? <Pending query={account} /> : <Art picture="logo" size={112} />}
    </Column>
  );
}

const styles = StyleSheet.create({ screen: { padding: space.gutter, backgroundColor: colors.paleAqua } });
