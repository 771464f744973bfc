// Metro's cache keys are relative to `projectRoot`, so one config lets both entry points share transforms.
module.exports = require('../metro.config.cjs');
