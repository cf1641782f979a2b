import { Photo } from './photo/Photo';
import { Thumb } from './Thumb';

export const BagThumb = ({ bag }) => (
  <Thumb icon="local-mall">{bag.photoKey ? <Photo photoKey={bag.photoKey} /> : null}</Thumb>
);
