import { Face } from '../../../component/common/Face';
import { TwoLines } from './TwoLines';

export const PersonCell = ({ person, caption }) => (
  <TwoLines leading={<Face person={person} size={36} />} title={person.name} caption={caption} />
);
