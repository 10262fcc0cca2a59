import { isPersonTopic } from '@hereabouts/domain/liveTopics';

/** The organisation comes from the sign-in, so no topic that a socket names can reach another's. */
export const topicRoom = (orgId, topic) => (isPersonTopic(topic) ? topic : `${orgId}/${topic}`);

export const topicOf = (room) => room.split('/').at(-1);

export const deviceRoom = ({ userId, pushToken }) => `device:${userId}:${pushToken}`;
