module.exports = require('@fellglow/mobile/tailwind.config');
