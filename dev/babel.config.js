module.exports = require('@fellglow/mobile/babel.config');
