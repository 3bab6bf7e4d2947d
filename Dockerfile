# The server's image. Untested: CI has no Docker engine.
FROM node:24-bookworm-slim
WORKDIR /app
ENV NODE_ENV=production HOST=0.0.0.0 MEDIA_DIRECTORY=/media

COPY . .
RUN npm ci --omit=dev --workspace=@airfield/server && install --directory --owner=node /media

USER node
VOLUME /media
EXPOSE 3000
HEALTHCHECK CMD ["node", "--eval", "fetch('http://127.0.0.1:3000/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "apps/server/src/main.ts"]
