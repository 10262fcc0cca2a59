export default {
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './server/db/schema',
  out: './server/db/migrations',
};
