import { ok } from './client.js';

export const CATERING = {
  name: 'Catering',
  kind: 'form',
  fields: [
    { key: 'day', label: 'Which day?', type: 'date', required: true },
    { key: 'menu', label: 'Menu', type: 'choice', options: ['Breakfast', 'Lunch'], required: true },
    { key: 'people', label: 'How many?', type: 'number', required: true },
    { key: 'hot', label: 'Hot food?', type: 'yes_no', required: true },
    { key: 'room', label: 'Room', type: 'text', required: false },
    { key: 'notes', label: 'Notes', type: 'long_text', required: false },
  ],
};

export const LUNCH = { day: '2027-01-14', menu: 'Lunch', people: 8, hot: false };

export const HANDBOOK = {
  title: 'Handbook',
  category: 'Policies',
  url: 'https://acme.example/handbook.pdf',
};

/** Adds Catering to a company. `order(person, answers?, more?)` then sends it a request. */
export async function offerCatering({ admin, domain }) {
  const mailTo = `kitchen@${domain}`;
  const service = await ok(admin.post('/admin/services', { ...CATERING, mailTo }));
  const order = (person, answers, more) =>
    person.post('/service-requests', {
      serviceId: service.id,
      payload: { ...LUNCH, ...answers },
      ...more,
    });
  return { service, mailTo, order };
}
