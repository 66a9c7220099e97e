import { limits } from '@lagan/domain/limits';
import type { Position } from '@lagan/domain/positions';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { positionsText } from '../../components/form/typedValues';
import { readShape } from './readShape';
import type { ZoneForm } from './useZoneForm';

export type Drawing = ReturnType<typeof useDrawing>;

/** The form's points as a shape, and the steps that change it. */
export function useDrawing(form: ZoneForm) {
  const text = useWatch({ control: form.control, name: 'polygon' });
  const shape = useMemo(() => readShape(text), [text]);
  const { vertices } = shape;
  const isFull = vertices.length >= limits.zoneVertices;
  const [earlierTexts, setEarlierTexts] = useState<string[]>([]);
  const canUndo = earlierTexts.length > 0;

  function setText(newText: string) {
    form.setValue('polygon', newText, { shouldDirty: true });
  }

  /** Marks the present shape as the one that Undo returns to. */
  function beginStep() {
    setEarlierTexts([...earlierTexts, text]);
  }

  function forgetStepIfUnchanged() {
    if (earlierTexts.at(-1) === text) {
      setEarlierTexts(earlierTexts.slice(0, -1));
    }
  }

  function change(newVertices: Position[]) {
    beginStep();
    setText(positionsText(newVertices));
  }

  function add(vertex: Position) {
    const isRepeated = vertices.some(({ lat, lon }) => lat === vertex.lat && lon === vertex.lon);
    if (!isRepeated && !isFull && !shape.needsRetyping) {
      change([...vertices, vertex]);
    }
  }

  function move(movedIndex: number, position: Position) {
    change(vertices.map((vertex, index) => (index === movedIndex ? position : vertex)));
  }

  function removeLast() {
    change(vertices.slice(0, -1));
  }

  function undo() {
    setText(earlierTexts[earlierTexts.length - 1]);
    setEarlierTexts(earlierTexts.slice(0, -1));
  }

  return {
    ...shape,
    isFull,
    canUndo,
    beginStep,
    forgetStepIfUnchanged,
    add,
    move,
    removeLast,
    undo,
  };
}
