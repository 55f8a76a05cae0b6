module.exports = { dialect: 'sqlite', schema: './src/db/schema', out: './src/db/migrations' };
