FROM node:22-bookworm-slim AS build
WORKDIR /app
COPY . .
RUN npm ci && npm ci --prefix server && npm run build
RUN npm prune --omit=dev --prefix server

FROM node:22-bookworm-slim
ENV NODE_ENV=production MEDIA_DIRECTORY=/data/media
WORKDIR /app/server
COPY --from=build /app/backoffice/dist ../backoffice/dist
COPY --from=build /app/packages ../packages
COPY --from=build /app/src/assets/fonts ../src/assets/fonts
COPY --from=build /app/server ./
RUN mkdir -p /data/media && chown node /data/media
USER node
VOLUME /data/media
EXPOSE 4000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT ?? 4000}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "dist/start.js"]
