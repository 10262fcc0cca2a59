import { idFor } from './stable.js';

const ask = (key, type, label, options) => ({ key, type, label, options, required: true });
const mayAsk = (...question) => ({ ...ask(...question), required: false });

const form = (name, topic, mailbox, description, fields) => ({
  id: idFor('service', name),
  name,
  topic,
  description,
  fields,
  kind: 'form',
  mailTo: `${mailbox}@larkspur.example`,
});

const link = (name, topic, description, url) => ({ name, topic, description, url, kind: 'link' });

export const services = [
  form('Catering', 'food', 'kitchen', 'Food and drink for a meeting', [
    ask('date', 'date', 'When is it?'),
    ask('menu', 'choice', 'What would you like?', ['Breakfast', 'Lunch', 'Tea and coffee']),
    ask('people', 'number', 'How many people?'),
    ask('room', 'text', 'Where should we bring it?'),
    mayAsk('diets', 'long_text', 'Allergies or diets'),
  ]),
  form('IT help', 'it', 'helpdesk', 'Laptops, screens, accounts and Wi-Fi', [
    ask('about', 'choice', 'What is it about?', ['Laptop', 'Screen or dock', 'Account', 'Wi-Fi']),
    ask('details', 'long_text', 'What is happening?'),
    ask('blocking', 'yes_no', 'Does it stop you working?'),
  ]),
  form('Parking', 'parking', 'reception', 'A bay under Riverside House', [
    ask('date', 'date', 'Which day?'),
    ask('plate', 'text', 'Number plate'),
    mayAsk('charger', 'yes_no', 'Do you need a charger?'),
  ]),
  form('Report a fault', 'repairs', 'facilities', 'Lights, heating, furniture and leaks', [
    ask('where', 'text', 'Where is it?'),
    ask('details', 'long_text', 'What is wrong?'),
  ]),
  link('Security desk', 'security', 'Lost passes, day and night', 'tel:+442079460018'),
  link('Travel', 'travel', 'Trains, flights and hotels', 'https://travel.larkspur.example'),
];

const intranet = (path) => `https://intranet.larkspur.example/${path}`;

export const resources = Object.entries({
  'Getting around': {
    'Riverside House guide': intranet('riverside-house.pdf'),
    'Café menu': intranet('cafe'),
    'Bike store and showers': intranet('cycling'),
  },
  'Health and safety': {
    'Fire evacuation plan': intranet('evacuation.pdf'),
    'First aider on duty': 'tel:+442079460112',
  },
  Policies: {
    'Hybrid working policy': intranet('hybrid-working.pdf'),
    Expenses: intranet('expenses'),
    'Ask the people team': 'mailto:people@larkspur.example',
  },
}).flatMap(([category, links]) =>
  Object.entries(links).map(([title, url]) => ({ category, title, url })),
);
