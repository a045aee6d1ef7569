import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { spacing } from '../../../theme/tokens';
import { splitBody, type DocumentMail, type MailLink } from './documentMail';
import { OpenLinkSheet } from './OpenLinkSheet';

interface MailBodyProps {
  mail: DocumentMail;
  maxLineCount: number | undefined;
}

/** The text of a message. A link in it opens after a confirmation. */
export function MailBody({ mail, maxLineCount }: MailBodyProps) {
  const [pressedLink, setPressedLink] = useState<MailLink | null>(null);

  return (
    <View style={styles.body}>
      <AppText
        variant="label"
        color="secondary"
        selectable={maxLineCount === undefined}
        numberOfLines={maxLineCount}
      >
        {splitBody(mail).map(({ text, link }) =>
          link ? (
            <AppText
              key={link.start}
              role="link"
              variant="label"
              color="accent"
              onPress={() => setPressedLink(link)}
              style={styles.link}
            >
              {text}
            </AppText>
          ) : (
            text
          ),
        )}
      </AppText>
      {pressedLink && (
        <OpenLinkSheet
          link={pressedLink}
          onClose={() => setPressedLink(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.md, paddingVertical: spacing.row },
  link: { textDecorationLine: 'underline' },
});
