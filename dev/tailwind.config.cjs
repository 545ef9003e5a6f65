const path = require('node:path');
const mobile = require('../mobile/tailwind.config');

module.exports = {
  ...mobile,
  content: mobile.content.map((pattern) => path.resolve(__dirname, '../mobile', pattern)),
};
