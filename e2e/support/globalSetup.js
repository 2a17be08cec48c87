module.exports = require('./device').writeDeviceMedia;
