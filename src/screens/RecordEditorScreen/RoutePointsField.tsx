import type { Position } from '@lagan/domain/positions';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { positionsText, typedPositions } from '../../components/form/typedValues';
import { NotForNavigation } from '../../components/NotForNavigation';
import { Section } from '../../components/Section';
import { RoutePicker } from './RoutePicker';

export function RoutePointsField() {
  const { t } = useTranslation();
  const form = useFormContext<{ points: string }>();
  const [startingPoints, setStartingPoints] = useState<Position[] | null>(null);

  // Picking would write over a line that cannot be read, so that line is pointed out first.
  function startPicking() {
    const typed = typedPositions.safeParse(form.getValues('points'));
    if (typed.success) {
      setStartingPoints(typed.data);
    } else {
      form.setError('points', { message: typed.error.issues[0].message });
    }
  }

  function finishPicking(points: Position[]) {
    form.setValue('points', positionsText(points), { shouldDirty: true, shouldValidate: true });
    setStartingPoints(null);
  }

  return (
    <Section title={t('records.course')}>
      <TextField
        control={form.control}
        name="points"
        kind="paragraphs"
        label={t('editor.route.points')}
        hint={t('editor.route.pointsHint')}
      />
      <NotForNavigation />
      <Button
        variant="outlined"
        icon="map-marker-path"
        label={t('editor.position.pick')}
        onPress={startPicking}
      />
      {startingPoints && (
        <RoutePicker
          initial={startingPoints}
          onPick={finishPicking}
          onClose={() => setStartingPoints(null)}
        />
      )}
    </Section>
  );
}
