import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Page } from '../../components/Page';
import { Pager } from '../../components/Pager';
import { ScreenStatusBar } from '../../components/ScreenStatusBar';
import { useDevice } from '../../contexts/DeviceContext';
import { useAppNavigation } from '../../navigation/routes';
import { markGuideSeen } from '../../services/guideMemory';
import { spacing } from '../../styles/spacing';
import { GuideStep, steps } from './GuideStep';
import { StepDots } from './StepDots';

export function GuideScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { storage } = useDevice();
  const [index, setIndex] = useState(0);
  const isLast = index === steps.length - 1;

  function finish() {
    markGuideSeen(storage);
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.replace('SignIn');
    }
  }

  return (
    <Page>
      <ScreenStatusBar ground="dark" />
      <Pager index={index} onSwipe={setIndex}>
        {steps.map(step => (
          <GuideStep key={step} step={step} />
        ))}
      </Pager>
      <View style={styles.controls}>
        <StepDots index={index} total={steps.length} onPrevious={() => setIndex(index - 1)} />
        <ButtonRow>
          {!isLast && <Button variant="outlined" label={t('guide.skip')} onPress={finish} />}
          <Button
            label={t(isLast ? 'guide.finish' : 'guide.next')}
            onPress={isLast ? finish : () => setIndex(index + 1)}
          />
        </ButtonRow>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.large, paddingBottom: spacing.large },
});
