import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/DeviceContext';
import type { PickProblem } from '../../hooks/useStaging';
import { describeFailure } from '../../i18n/describeFailure';
import { Notice } from '../Notice';

export function PickProblems({ problems }: { problems: PickProblem[] }) {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const openSettings = { label: t('permissions.openSettings'), onPress: permissions.openSettings };

  return problems.map((problem, index) =>
    typeof problem === 'string' ? (
      <Notice
        key={index}
        tone="caution"
        message={t(`media.problems.${problem}`)}
        action={problem === 'refused' ? openSettings : undefined}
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
