# A scriptable RDP server for tests. ../rdp-server.ts builds and runs it.
cmake_minimum_required(VERSION 3.25)
project(rdp_fixture CXX)

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_CXX_STANDARD_REQUIRED ON)

find_package(Threads REQUIRED)
find_package(PkgConfig REQUIRED)
pkg_check_modules(FREERDP IMPORTED_TARGET freerdp3>=3.10 freerdp-server3 winpr3)
if(NOT FREERDP_FOUND)
  message(FATAL_ERROR "FreeRDP 3.10 or later is missing. Install the Debian package "
                      "\"freerdp3-dev\" from bookworm-backports.")
endif()

add_executable(rdp-fixture clipboard.cpp graphics.cpp main.cpp peer.cpp)
target_compile_options(rdp-fixture PRIVATE -O1 -Wall -Wextra)
target_link_libraries(rdp-fixture PRIVATE PkgConfig::FREERDP Threads::Threads)
