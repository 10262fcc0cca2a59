import { TextField } from '../common/FormDialog';

export const LinkField = () => (
  <TextField name="url" label="Link" placeholder="https://…, mailto:… or tel:…" inputMode="url" />
);
