# Downloads Microsoft's JSI runtime over Node-API (MIT) and sets NODE_API_JSI_DIRECTORY.
# Its package's peer range conflicts with this app's React Native, so it cannot be a devDependency.
set(NODE_API_JSI_VERSION 0.84.0)
set(NODE_API_JSI_SHA256 66fa81601cf25cb3e6e91e3070d8c35b94cf03b87cf0af79a859a7b41735142e)

set(download_directory "${CMAKE_BINARY_DIR}/react-native-windows-${NODE_API_JSI_VERSION}")
set(NODE_API_JSI_DIRECTORY "${download_directory}/package/Microsoft.ReactNative.Cxx")

if(NOT EXISTS "${NODE_API_JSI_DIRECTORY}/NodeApiJsiRuntime.cpp")
  file(MAKE_DIRECTORY "${download_directory}")
  execute_process(
    COMMAND npm pack --silent react-native-windows@${NODE_API_JSI_VERSION}
    WORKING_DIRECTORY "${download_directory}"
    COMMAND_ERROR_IS_FATAL ANY)
  set(archive "${download_directory}/react-native-windows-${NODE_API_JSI_VERSION}.tgz")
  file(SHA256 "${archive}" actual_sha256)
  if(NOT actual_sha256 STREQUAL NODE_API_JSI_SHA256)
    message(FATAL_ERROR "${archive} has SHA-256 ${actual_sha256}, expected ${NODE_API_JSI_SHA256}")
  endif()
  file(ARCHIVE_EXTRACT INPUT "${archive}" DESTINATION "${download_directory}"
       PATTERNS "package/Microsoft.ReactNative.Cxx")
endif()
