#include "clipboard.hpp"

#include <winpr/user.h>

#include "events.hpp"

namespace {

UINT requestText(CliprdrServerContext* channel, const CLIPRDR_FORMAT_LIST* list) {
  CLIPRDR_FORMAT_LIST_RESPONSE response{};
  response.common = {CB_FORMAT_LIST_RESPONSE, CB_RESPONSE_OK, 0};
  channel->ServerFormatListResponse(channel, &response);
  printEvent("clipboardFormats", R"("formatCount":%u)", list->numFormats);
  if (list->numFormats == 0) {
    return CHANNEL_RC_OK;
  }
  CLIPRDR_FORMAT_DATA_REQUEST request{};
  request.common = {CB_FORMAT_DATA_REQUEST, 0, sizeof(UINT32)};
  request.requestedFormatId = CF_UNICODETEXT;
  return channel->ServerFormatDataRequest(channel, &request);
}

UINT printText(CliprdrServerContext*, const CLIPRDR_FORMAT_DATA_RESPONSE* response) {
  const BYTE* const bytes = response->requestedFormatData;
  std::string escapedText;
  // The last code unit is the terminator.
  for (size_t offset = 0; offset + sizeof(WCHAR) < response->common.dataLen; offset += 2) {
    char escape[7];
    std::snprintf(escape, sizeof(escape), "\\u%02x%02x", bytes[offset + 1], bytes[offset]);
    escapedText += escape;
  }
  printEvent("clipboard", R"("text":"%s")", escapedText.c_str());
  return CHANNEL_RC_OK;
}

}  // namespace

Clipboard::Clipboard(rdpContext* context, HANDLE channelManager)
    : channel_(cliprdr_server_context_new(channelManager)) {
  channel_->custom = this;
  channel_->rdpcontext = context;
  channel_->useLongFormatNames = TRUE;
  channel_->ClientFormatList = requestText;
  channel_->ClientFormatDataResponse = printText;
  channel_->ClientFormatDataRequest = [](CliprdrServerContext* channel,
                                         const CLIPRDR_FORMAT_DATA_REQUEST*) {
    return static_cast<Clipboard*>(channel->custom)->sendText();
  };
  channel_->Start(channel_);
}

Clipboard::~Clipboard() {
  channel_->Stop(channel_);
  cliprdr_server_context_free(channel_);
}

void Clipboard::offerText(const std::string& hexText) {
  const std::lock_guard lock(mutex_);
  offeredBytes_.clear();
  for (size_t offset = 0; offset < hexText.size(); offset += 2) {
    offeredBytes_ += static_cast<char>(std::stoi(hexText.substr(offset, 2), nullptr, 16));
  }
  offeredBytes_.append(sizeof(WCHAR), '\0');

  CLIPRDR_FORMAT format{CF_UNICODETEXT, nullptr};
  CLIPRDR_FORMAT_LIST list{{CB_FORMAT_LIST, 0, 0}, 1, &format};
  channel_->ServerFormatList(channel_, &list);
}

UINT Clipboard::sendText() {
  const std::lock_guard lock(mutex_);
  CLIPRDR_FORMAT_DATA_RESPONSE response{};
  response.common = {CB_FORMAT_DATA_RESPONSE, CB_RESPONSE_OK,
                     static_cast<UINT32>(offeredBytes_.size())};
  response.requestedFormatData = reinterpret_cast<const BYTE*>(offeredBytes_.data());
  return channel_->ServerFormatDataResponse(channel_, &response);
}
