import { Placeholder } from '../../../component/common/Placeholder';

/** Whether the address names nothing, whatever the cache still holds. */
export const isMissing = ({ error }) => [400, 404].includes(error?.status);

export const Missing = ({ thing }) => (
  <Placeholder
    icon="search-outline"
    title={`We couldn't find that ${thing}`}
    message="The link may be out of date."
  />
);
