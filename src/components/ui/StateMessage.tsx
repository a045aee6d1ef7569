import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IllustrationName } from '../../assets/illustrations';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Illustration, type IllustrationBadge } from './Illustration';

interface StateMessageProps {
  illustration?: IllustrationName;
  badge?: IllustrationBadge;
  title: string;
  body?: string;
  /** Up to two buttons. */
  children?: ReactNode;
}

/** An empty or error state, centred in the available height. */
export function StateMessage({
  illustration = 'documents',
  badge,
  title,
  body,
  children,
}: StateMessageProps) {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} badge={badge} />
      <MessageText title={title} body={body} />
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

interface MessageTextProps {
  title: string;
  body: ReactNode;
}

export function MessageText({ title, body }: MessageTextProps) {
  return (
    <View style={styles.texts}>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {body ? (
        <AppText color="tertiary" align="center">
          {body}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  texts: { alignSelf: 'center', width: '100%', maxWidth: 336, gap: spacing.sm },
  actions: {
    alignSelf: 'center',
    minWidth: 180,
    maxWidth: '100%',
    gap: spacing.sm,
  },
});
