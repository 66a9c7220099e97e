import fc from 'fast-check';
import { delivered, replyAfter, replyLost, requestLost } from '../fates';
import { edits, editWeights, type EditName, type Turn } from './edits';
import { PHONE_COUNT, type World } from './world';

type Occasion = (edit: () => Promise<unknown>, turn: Turn) => Promise<unknown>;

/** When a step's edit is made, and what else happens to the phone. */
const occasions = {
  offline: edit => edit(),
  beforeSync: (edit, { phone }) => edit().then(() => phone.sync()),
  afterSync: (edit, { phone }) => phone.sync().then(edit),
  beforeLostRequest: (edit, { phone }) => edit().then(() => phone.sync(requestLost)),
  beforeLostReply: (edit, { phone }) => edit().then(() => phone.sync(replyLost)),
  beforeLostPull: (edit, { phone }) => edit().then(() => phone.sync(delivered, replyLost)),
  duringFirstRequest: (edit, { phone }) => phone.sync(replyAfter(edit)),
  duringSecondRequest: (edit, { phone }) => phone.sync(delivered, replyAfter(edit)),
  beforeRestart: (edit, { phone }) => edit().then(() => phone.restart()),
} satisfies Record<string, Occasion>;

interface Step {
  phone: number;
  edit: EditName;
  occasion: keyof typeof occasions;
  choice: number;
}

const namesIn = <Table extends object>(table: Table) => Object.keys(table) as (keyof Table)[];

export const anyStep = fc.record<Step>({
  phone: fc.nat(PHONE_COUNT - 1),
  edit: fc.oneof(
    ...namesIn(edits).map(name => ({
      arbitrary: fc.constant(name),
      weight: editWeights[name] ?? 1,
    })),
  ),
  occasion: fc.constantFrom(...namesIn(occasions)),
  choice: fc.nat(11),
});

export async function takeStep(world: World, { phone, edit, occasion, choice }: Step) {
  const turn = { world, phone: world.phones[phone], choice };
  world.letTimePass();
  await occasions[occasion](async () => edits[edit](turn), turn);
}
