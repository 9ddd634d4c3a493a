// The foot of a setup form: its buttons, under a pointer to any field that needs another look.
import { summariseErrors } from '../../domain/targets/setupChecks.js';
import FieldError from '../fields/FieldError.js';
import Row from '../kit/Row.js';

export default function SetupFooter({ errors, children }) {
  const summary = summariseErrors(errors);
  return (
    <>
      {summary && <FieldError>{summary}</FieldError>}
      <Row>{children}</Row>
    </>
  );
}
