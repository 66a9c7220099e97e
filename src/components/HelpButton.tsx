import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { help } from '../i18n/en/help';
import { spacing } from '../styles/spacing';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { RoundButton } from './RoundButton';
import { Sheet } from './Sheet';
import { Text } from './Text';

export type HelpTopic = Exclude<keyof typeof help, 'open'>;

/** The "?" of a screen: white on a header band, or round where it floats. */
export function HelpButton({ topic, isFloating }: { topic: HelpTopic; isFloating?: boolean }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const button = { label: t('help.open'), onPress: () => setIsOpen(true) };

  return (
    <>
      {isFloating ? (
        <RoundButton icon="help" {...button} />
      ) : (
        <IconButton icon="help-circle-outline" color="onPrimary" {...button} />
      )}
      {isOpen && (
        <Sheet title={t(`help.${topic}.title`)} onClose={() => setIsOpen(false)}>
          <ScrollView contentContainerStyle={styles.tips}>
            {t(`help.${topic}.tips`, { returnObjects: true }).map(({ heading, text }) => (
              <Card key={heading}>
                <Text variant="headingSmall" color="primary">
                  {heading}
                </Text>
                <Text variant="bodySmall">{text}</Text>
              </Card>
            ))}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tips: { gap: spacing.small },
});
