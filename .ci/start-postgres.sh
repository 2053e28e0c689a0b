# Sourced by .ci/run. Starts PostgreSQL in a temporary directory and exports DATABASE_URL.
postgres_bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
postgres_directory=$(mktemp -d)
postgres_port=$(node -e "const server = require('node:net').createServer().listen(0, '127.0.0.1', () => { console.log(String(server.address().port)); server.close(); })")

# PostgreSQL refuses to run as root.
run_postgres_command() {
  if ((EUID == 0)); then
    (cd / && runuser -u postgres -- "$postgres_bin/$1" "${@:2}")
  else
    "$postgres_bin/$1" "${@:2}"
  fi
}

stop_postgres() {
  run_postgres_command pg_ctl stop --pgdata "$postgres_directory" --mode immediate --silent
  rm -rf "$postgres_directory"
}

((EUID != 0)) || chown postgres "$postgres_directory"
run_postgres_command initdb --pgdata "$postgres_directory" --username postgres --auth trust --encoding UTF8 --locale C.UTF-8 >/dev/null
run_postgres_command pg_ctl start --pgdata "$postgres_directory" --log "$postgres_directory/server.log" --silent \
  --options "-h 127.0.0.1 -p $postgres_port -k $postgres_directory"
export DATABASE_URL="postgres://postgres@127.0.0.1:$postgres_port/postgres"
