#!/usr/bin/env bash
# Runs the tests in this directory against a headless Rhythmbox. Arguments go to Playwright.
# The player and the tests get one network namespace each, joined by a link with no route out.
set -euo pipefail

if [ "$(id -u)" != 0 ] || ! command -v rhythmbox >/dev/null; then
  echo "test:players needs Linux, root and the packages that .ci/run lists." >&2
  exit 1
fi
# As process 1 of a PID namespace, this script ends everything that it started when it exits.
if [ $$ != 1 ]; then
  exec unshare --net --mount --uts --ipc --pid --fork --kill-child --mount-proc bash "$0" "$@"
fi

script_directory=$(dirname "$(realpath "$0")")
work_directory=$(mktemp -d)
trap 'rm -rf "$work_directory"' EXIT

wait_until() {
  for _ in $(seq 300); do
    "$@" >/dev/null 2>&1 && return
    sleep 0.1
  done
  echo "Timed out waiting for: $*" >&2
  return 1
}

configure_host() {
  local namespace=$1 address=$2
  ip -n "$namespace" address add "$address/24" dev lan0
  ip -n "$namespace" link set lo up
  ip -n "$namespace" link set lan0 up
  ip -n "$namespace" route add 224.0.0.0/4 dev lan0
}

create_network() {
  mount -t tmpfs tmpfs /run
  hostname rhythmbox-host
  ip netns attach player $$
  ip netns add phone
  ip link add lan0 type veth peer name lan0 netns phone
  configure_host player 192.0.2.1
  configure_host phone 192.0.2.2
}

create_library() {
  local index=0 title artist album genre track_number
  mkdir -p "$HOME/music" "$HOME/.local/share/rhythmbox"
  ffmpeg -nostdin -v error -f lavfi -i sine=d=300:r=22050 -b:a 16k "$HOME/tone.mp3"
  while IFS='|' read -r title artist album genre track_number; do
    ffmpeg -nostdin -v error -i "$HOME/tone.mp3" -c copy -metadata title="$title" \
      -metadata artist="$artist" -metadata album="$album" -metadata genre="$genre" \
      -metadata track="$track_number" "$HOME/music/$((index += 1)).mp3"
  done <"$script_directory/tracks.txt"
  {
    echo '<?xml version="1.0"?><rhythmdb-playlists><playlist name="Sunday" type="static">'
    printf "<location>file://$HOME/music/%s.mp3</location>" 6 2 4
    echo '</playlist></rhythmdb-playlists>'
  } >"$HOME/.local/share/rhythmbox/playlists.xml"
}

start_desktop_services() {
  mkdir -p /run/dbus /run/avahi-daemon
  mkdir -m 700 "$XDG_RUNTIME_DIR"
  dbus-daemon --system --fork --nopidfile
  dbus-daemon --session --fork --address="$DBUS_SESSION_BUS_ADDRESS"
  printf '[server]\nuse-ipv6=no\nallow-interfaces=lan0\n[wide-area]\nenable-wide-area=no\n' >"$HOME/avahi.conf"
  avahi-daemon -f "$HOME/avahi.conf" --no-drop-root --no-chroot --no-rlimits >"$HOME/avahi.log" 2>&1 &
  Xvfb "$DISPLAY" -screen 0 1280x800x24 -nolock -nolisten tcp -nolisten unix -noreset >/dev/null 2>&1 &
  wait_until grep -q 'startup complete' "$HOME/avahi.log"
  wait_until xdotool getmouselocation
}

configure_rhythmbox() {
  local schema=org.gnome.rhythmbox all_plugins
  local remote_schema=$schema.plugins.daap.dacp:/org/gnome/rhythmbox/plugins/daap/dacp/
  # Rhythmbox enables each plugin that it has not seen before, and some of them call web services.
  all_plugins=$(sed -n "s/^Module=\(.*\)/'\1'/p" /usr/lib/*/rhythmbox/plugins/*/*.plugin | paste -sd,)
  gsettings set $schema.plugins seen-plugins "[$all_plugins]"
  gsettings set $schema.plugins active-plugins "['daap','mpris']"
  gsettings set $schema.plugins.iradio initial-stations-loaded true
  gsettings set $remote_schema enable-remote true
  gsettings set $schema.sharing share-name "Zoë's Test Library"
  gsettings set $schema.sharing enable-browsing false
  gsettings set $schema.rhythmdb locations "['file://$HOME/music']"
  gsettings set $schema.rhythmdb monitor-library true
}

export HOME=$work_directory XDG_RUNTIME_DIR=/run/xdg DISPLAY=:77 LC_ALL=C.UTF-8
export DBUS_SESSION_BUS_ADDRESS=unix:path=/run/xdg/bus GSETTINGS_BACKEND=keyfile
export NO_AT_BRIDGE=1 GIO_USE_VFS=local
# Without a real audio sink, GStreamer plays into a null sink in real time.
GST_PLUGIN_FEATURE_RANK=$(printf '%ssink:0\n' pulse alsa jackaudio oss oss4 openal pipewire | paste -sd,)
export GST_PLUGIN_FEATURE_RANK
unset XDG_CONFIG_HOME XDG_DATA_HOME XDG_CACHE_HOME http_proxy https_proxy HTTP_PROXY HTTPS_PROXY

create_network
create_library
start_desktop_services
configure_rhythmbox
rhythmbox >"$HOME/rhythmbox.log" 2>&1 &

ip netns exec phone playwright test --config "$script_directory/playwright.config.ts" "$@" || {
  tail "$HOME/rhythmbox.log" >&2
  exit 1
}
