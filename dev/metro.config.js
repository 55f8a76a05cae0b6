module.exports = require('@fellglow/mobile/metro.shared')(__dirname);
