import { TextField } from '../common/Field';

export const LinkField = () => (
  <TextField name="url" label="Link" placeholder="https://…, mailto:… or tel:…" inputMode="url" />
);
