import type { Position } from '@lagan/domain/positions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fillIn, tap } from '../../support/actions';
import { openCaseAt, saveForm } from '../../support/cases';

export async function startDrawing(setUp?: Parameters<typeof openCaseAt>[1]) {
  const launched = await openCaseAt('Zones', setUp);
  await tap('Draw zone');
  await screen.findByLabelText('Map to draw on');
  return launched;
}

export async function tapMapAt(...positions: Position[]) {
  const map = await screen.findByLabelText('Map to draw on');
  for (const position of positions) {
    await act(async () => fireEvent.press(map, position));
  }
}

export async function drag(name: string, position: Position) {
  const marker = await screen.findByLabelText(name);
  await act(async () => fireEvent(marker, 'dragEnd', position));
}

export async function typePoints(...lines: string[]) {
  await tap('Type coordinates');
  await fillIn({ Points: lines.join('\n') });
  await tap('Done');
}

export async function listedPoints(): Promise<string[]> {
  await tap('Type coordinates');
  return (await screen.findByLabelText('Points')).props.value.split('\n');
}

export async function saveAs(name: string) {
  await tap('Next');
  await fillIn({ Name: name });
  await saveForm();
}
