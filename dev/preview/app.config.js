module.exports = { ...require('../app.config'), platforms: ['web'], web: { output: 'single' } };
