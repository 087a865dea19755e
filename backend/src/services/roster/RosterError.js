import { OperatorError } from '../../utils/OperatorError.js';
import { problemList } from '../import/problemList.js';

/** A spreadsheet that cannot be imported. Each of its `problems` has a `message`, and a `row` if it has one. */
export class RosterError extends OperatorError {
  constructor(problems) {
    super(problemList(problems.map(({ row, message }) => (row ? `row ${row}: ${message}` : message))));
    this.problems = problems;
  }
}
