import { StatusBar, StyleSheet, View } from 'react-native';
import { Brand } from '../../components/Brand';
import { SeaGradient } from '../../components/SeaGradient';

export function LaunchScreen() {
  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <SeaGradient />
      <Brand />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});
