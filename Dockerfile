# Untested: never built. Its steps are those of installing the package.

FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp
WORKDIR /opt/staydesk
RUN npm install --omit=dev /tmp/staydesk-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/staydesk/node_modules /opt/staydesk/node_modules
ENV PATH=/opt/staydesk/node_modules/.bin:$PATH HOST=0.0.0.0 PORT=8080 DATA_DIR=/data
RUN install -d -o node -g node -m 700 /data
USER node
VOLUME /data
EXPOSE 8080
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:' + process.env.PORT + '/api/health').then((reply) => process.exit(reply.ok ? 0 : 1))"
ENTRYPOINT ["staydesk"]
CMD ["serve"]
