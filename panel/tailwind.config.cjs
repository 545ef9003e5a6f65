module.exports = {
  presets: [require('@arriero/core/tailwindPreset.json')],
  content: { relative: true, files: ['src/**/*.tsx'] },
};
