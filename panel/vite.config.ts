import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const { API_URL } = process.env;

export default defineConfig({
  base: '/panel/',
  plugins: [react()],
  // One bundle, cached for good: an open tab then never asks for a chunk that an update removed.
  build: { chunkSizeWarningLimit: 1200 },
  // The panel calls the API on its own origin, as it does when the server serves it.
  server: { proxy: API_URL ? { '^/(?!panel)': API_URL } : undefined },
});
