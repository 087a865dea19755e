import { OperatorError } from '../../utils/OperatorError.js';
import { faultList } from '../import/faultList.js';

/** A spreadsheet that cannot be imported. Each of its `faults` has a `message`, and a `row` if it has one. */
export class RosterError extends OperatorError {
  constructor(faults) {
    super(faultList(faults.map(({ row, message }) => (row ? `row ${row}: ${message}` : message))));
    this.faults = faults;
  }
}
