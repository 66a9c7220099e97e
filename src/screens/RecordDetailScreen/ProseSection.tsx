import { Section } from '../../components/Section';
import { Text } from '../../components/Text';

export function ProseSection({ title, text }: { title: string; text: string }) {
  if (text === '') {
    return null;
  }
  return (
    <Section title={title}>
      {text.split(/\n\s*\n/).map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
    </Section>
  );
}
