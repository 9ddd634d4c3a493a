// What Plan check would find after a revision that it does not find now.
import { newFindings } from '../../domain/suggestions/faults.js';
import Remark from './Remark.js';

export default function NewFindings({ revision, training, risksOnly }) {
  return newFindings(revision, training, { risksOnly }).map(({ message }) => (
    <Remark key={message} warns>
      Plan check: {message}
    </Remark>
  ));
}
