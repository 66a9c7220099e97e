import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/DeviceContext';
import type { PickProblem } from '../../hooks/useStaging';
import { describeFailure } from '../../i18n/describeFailure';
import { Notice } from '../Notice';

export function PickProblems({ problems }: { problems: PickProblem[] }) {
  const { t } = useTranslation();
  const { permissions } = useDevice();

  return problems.map((problem, index) =>
    problem === 'accessRefused' ? (
      <Notice
        key={index}
        tone="caution"
        message={t('media.accessRefused')}
        action={{ label: t('permissions.openSettings'), onPress: permissions.openSettings }}
      />
    ) : (
      <Notice
        key={index}
        tone="error"
        icon="alert-circle-outline"
        message={`${problem.fileName}: ${describeFailure(t, problem.error)}`}
      />
    ),
  );
}
