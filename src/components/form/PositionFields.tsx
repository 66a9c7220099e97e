import { positionSchema, type Position } from '@lagan/domain/positions';
import { useState } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../Button';
import { NotForNavigation } from '../NotForNavigation';
import { FieldRow } from './FieldRow';
import { PositionPicker } from './PositionPicker';
import { TextField } from './TextField';
import { numberText, typedLatitude, typedLongitude } from './typedValues';

const typedPosition = z.object({ lat: typedLatitude, lon: typedLongitude }).pipe(positionSchema);

interface Props<Typed extends FieldValues, Valid> {
  control: Control<Typed, unknown, Valid>;
  names: { lat: Path<Typed>; lon: Path<Typed> };
}

/** A position that is typed, or picked on the map. */
export function PositionFields<Typed extends FieldValues, Valid>(props: Props<Typed, Valid>) {
  const { control, names } = props;
  const { t } = useTranslation();
  const lat = useController({ control, name: names.lat }).field;
  const lon = useController({ control, name: names.lon }).field;
  const [isPicking, setIsPicking] = useState(false);

  function pick(position: Position) {
    lat.onChange(numberText(position.lat));
    lon.onChange(numberText(position.lon));
    setIsPicking(false);
  }

  return (
    <>
      <FieldRow>
        {(['lat', 'lon'] as const).map(axis => (
          <TextField
            key={axis}
            control={control}
            name={names[axis]}
            kind="signedNumber"
            label={t(`editor.position.${axis}`)}
            hint={t(`editor.position.${axis}Hint`)}
          />
        ))}
      </FieldRow>
      <NotForNavigation />
      <Button
        variant="outlined"
        icon="map-marker-outline"
        label={t('editor.position.pick')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PositionPicker
          initial={typedPosition.safeParse({ lat: lat.value, lon: lon.value }).data}
          onPick={pick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
