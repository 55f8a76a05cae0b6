module.exports = require('@fellglow/mobile/app.config');
