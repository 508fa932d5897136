import { Failure } from '@/domain/failure';

export type Fault = 'full' | 'killed';

/** Counts the writes of one run of the app: files written or removed, and commits. */
export class Faults {
  /** Whether the planned fault has happened. A loop over `nth` ends when it stays false. */
  struck = false;
  /** While set, every write but a removal finds the disk full. */
  diskFull = false;
  killed = false;
  private planned: { fault: Fault; writesLeft: number } | null = null;

  /**
   * The nth write from now fails, counting from 1. After `killed` every later one is lost too, and
   * rejects so that the code under test comes to an end. A removal needs no room, so `full` skips it.
   */
  plan(fault: Fault, nth: number): void {
    this.planned = { fault, writesLeft: nth };
    this.struck = false;
  }

  clear(): void {
    this.planned = null;
    this.diskFull = false;
  }

  /** Throws in place of a write that is not to happen. */
  admit(write: 'file' | 'removal' | 'commit'): void {
    const { planned } = this;
    let full = this.diskFull && write !== 'removal';
    if (planned && !(planned.fault === 'full' && write === 'removal') && !--planned.writesLeft) {
      this.struck = true;
      if (planned.fault === 'killed') this.killed = true;
      else full = true;
    }
    if (this.killed) throw new Error('The process was killed.');
    if (!full) return;
    throw write === 'commit'
      ? new Error('Error code 13: database or disk is full')
      : new Failure('storageFull');
  }
}
