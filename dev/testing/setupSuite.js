const fastCheck = require('fast-check');

fastCheck.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1) });

afterEach(() => global.setTimeZone('UTC'));
