import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../device/viewers';
import { colors } from '../styles/colors';

export function PdfView({ uri, onPage, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      onLoadComplete={total => onPage({ number: 1, total })}
      onPageChanged={(number, total) => onPage({ number, total })}
      onError={onError}
      style={styles.pages}
    />
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: colors.primaryTint },
});
