# Sourced by .ci/run. Starts SeaweedFS on loopback and exports the variables that enable the S3 tests.
# The caller stops it with `stop_s3`.

s3_prefix="${XDG_CACHE_HOME:-$HOME/.cache}/waypost-seaweedfs"
s3_port="${S3_TEST_PORT:-18333}"

stop_s3() {
  kill -KILL "$s3_pid" 2>/dev/null || true
  wait "$s3_pid" 2>/dev/null || true
  rm -rf "$s3_directory"
}

start_s3() {
  if [ ! -x "$s3_prefix/bin/weed" ]; then
    micromamba create --yes --quiet --prefix "$s3_prefix" --override-channels --channel conda-forge seaweedfs || return
  fi

  export TEST_S3_ENDPOINT="http://127.0.0.1:$s3_port"
  export TEST_S3_ACCESS_KEY_ID=waypost-test
  TEST_S3_SECRET_ACCESS_KEY="$(node -p 'crypto.randomUUID()')"
  export TEST_S3_SECRET_ACCESS_KEY

  # SeaweedFS also listens on each port plus 10000, and gives each bucket volumes of its own.
  s3_directory="$(mktemp -d)"
  AWS_ACCESS_KEY_ID="$TEST_S3_ACCESS_KEY_ID" AWS_SECRET_ACCESS_KEY="$TEST_S3_SECRET_ACCESS_KEY" \
    "$s3_prefix/bin/weed" server -ip=127.0.0.1 -dir="$s3_directory" -master.telemetry=false \
    -master.port=$((s3_port + 1)) -volume.port=$((s3_port + 2)) -filer.port=$((s3_port + 3)) \
    -master.volumeSizeLimitMB=256 -volume.max=1000 \
    -s3 -s3.port="$s3_port" -s3.port.iceberg=0 >"$s3_directory/log" 2>&1 &
  s3_pid=$!

  for _ in $(seq 120); do
    curl --silent --noproxy 127.0.0.1 --output /dev/null "$TEST_S3_ENDPOINT" && return
    sleep 0.5
  done
  echo "SeaweedFS did not listen on $TEST_S3_ENDPOINT within 60 s:" >&2
  tail "$s3_directory/log" >&2
  stop_s3
  return 1
}

start_s3
