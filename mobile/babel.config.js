module.exports = {
  presets: ['babel-preset-expo'],
  // Drizzle's generated migration index imports .sql files.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
