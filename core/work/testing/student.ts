import { applyEdit } from '../apply-edit';
import { findStep, readSchoolwork } from '../schoolwork';
import { at, MONDAY_AFTERNOON, wallClock } from './drafts';

/** One student's records, with a clock that the test moves. */
export class Student {
  ledger = new Map();
  now = at(MONDAY_AFTERNOON);
  edits = 0;

  constructor(...drafts) {
    this.edit(drafts.flat());
  }

  get work() {
    return readSchoolwork(this.ledger);
  }

  get records() {
    return [...this.ledger.values()].flatMap((folder) => [...folder.values()]);
  }

  edit(drafts) {
    const applied = applyEdit(this.ledger, drafts, this.now, this.now * 60_000 + (this.edits += 1));
    this.ledger = applied.ledger;
    return applied;
  }

  goTo(when) {
    this.now = at(when);
    return this.edit([]);
  }

  step = (id) => findStep(this.work, id).step;

  plan = (id) =>
    this.step(id).planned.map(({ start, minutes }) => `${wallClock(start)} +${minutes}`);
}
