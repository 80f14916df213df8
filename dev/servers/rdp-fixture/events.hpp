#pragma once

#include <cstdio>

// Prints one line for rdp-server.ts: "event", then a JSON object with `type` and the fields that
// `format` describes.
template <typename... Values>
void printEvent(const char* type, const char* format, Values... values) {
  flockfile(stdout);
  std::printf("event {\"type\":\"%s\",", type);
  std::printf(format, values...);
  std::puts("}");
  std::fflush(stdout);
  funlockfile(stdout);
}

inline const char* formatBoolean(bool value) { return value ? "true" : "false"; }
