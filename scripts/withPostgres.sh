#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throwaway cluster of Debian's PostgreSQL.
set -euo pipefail

bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
folder=$(mktemp -d)
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(String(s.address().port)); s.close(); })')

# PostgreSQL refuses to run as root.
as_owner=()
if [ "$(id -u)" = 0 ]; then
  chown postgres "$folder"
  as_owner=(runuser -u postgres --)
fi
postgres() { (cd "$folder" && "${as_owner[@]}" "$bin/$1" -D "$folder/data" "${@:2}" >/dev/null); }

trap 'postgres pg_ctl -m immediate stop; rm -rf "$folder"' EXIT
postgres initdb --auth trust --username postgres --encoding UTF8 --no-locale
postgres pg_ctl -w -l "$folder/log" -o "-p $port -k $folder -h 127.0.0.1 -N 300" start

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
