#include "peer.hpp"

#include <freerdp/channels/channels.h>
#include <freerdp/channels/wtsvc.h>
#include <freerdp/redirection.h>

#include <array>
#include <sstream>
#include <utility>

#include "events.hpp"

namespace {

constexpr DWORD kCommandPollIntervalMs = 10;

const char* getText(const rdpSettings* settings, FreeRDP_Settings_Keys_String key) {
  const char* const text = freerdp_settings_get_string(settings, key);
  return text == nullptr ? "" : text;
}

void printLayout(UINT32 width, UINT32 height, UINT32 scalePercent) {
  printEvent("layout", R"("width":%u,"height":%u,"scalePercent":%u)", width, height, scalePercent);
}

}  // namespace

Peer::Peer(freerdp_peer* peer, const Options& options)
    : peer_(peer), options_(options), commands_(options.directory + "/commands", std::ios::ate) {
  freerdp_peer_context_new(peer_);
  applySettings();
  registerCallbacks();
  channelManager_ = WTSOpenServerA(reinterpret_cast<LPSTR>(peer_->context));
  graphics_ = std::make_unique<Graphics>(peer_->context);
}

Peer::~Peer() {
  if (display_ != nullptr) {
    disp_server_context_free(display_);
  }
  clipboard_.reset();
  graphics_.reset();
  peer_->Disconnect(peer_);
  WTSCloseServer(channelManager_);
  freerdp_peer_context_free(peer_);
  freerdp_peer_free(peer_);
  if (isReady_) {
    printEvent("closed", R"("isByServer":%s)", formatBoolean(isClosed_));
  }
}

void Peer::serveClient() {
  peer_->Initialize(peer_);
  while (!isClosed_) {
    std::array<HANDLE, MAXIMUM_WAIT_OBJECTS> handles;
    DWORD handleCount = peer_->GetEventHandles(peer_, handles.data(), handles.size() - 2);
    handles[handleCount++] = WTSVirtualChannelManagerGetEventHandle(channelManager_);
    if (const HANDLE graphicsHandle = graphics_->getEventHandle()) {
      handles[handleCount++] = graphicsHandle;
    }
    WaitForMultipleObjects(handleCount, handles.data(), FALSE, kCommandPollIntervalMs);
    if (!peer_->CheckFileDescriptor(peer_)) {
      return;
    }
    if (peer_->activated) {
      if (!WTSVirtualChannelManagerCheckFileDescriptorEx(channelManager_,
                                                         options_.hasDynamicChannels)) {
        return;
      }
      openChannels();
      updateDesktop();
    }
  }
}

void Peer::applySettings() {
  rdpSettings* const settings = peer_->context->settings;
  const std::string& directory = options_.directory;
  freerdp_settings_set_pointer_len(settings, FreeRDP_RdpServerRsaKey,
                                   freerdp_key_new_from_file((directory + "/key.pem").c_str()), 1);
  freerdp_settings_set_pointer_len(
      settings, FreeRDP_RdpServerCertificate,
      freerdp_certificate_new_from_file((directory + "/certificate.pem").c_str()), 1);
  freerdp_settings_set_string(settings, FreeRDP_NtlmSamFile, (directory + "/accounts.sam").c_str());
  freerdp_settings_set_bool(settings, FreeRDP_NlaSecurity, options_.hasNla);
  freerdp_settings_set_bool(settings, FreeRDP_TlsSecurity, !options_.hasNla);
  freerdp_settings_set_bool(settings, FreeRDP_RdpSecurity, FALSE);
  freerdp_settings_set_bool(settings, FreeRDP_NetworkAutoDetect, FALSE);
  freerdp_settings_set_uint32(settings, FreeRDP_ColorDepth, 32);
  for (const auto key :
       {FreeRDP_HasHorizontalWheel, FreeRDP_SupportGraphicsPipeline, FreeRDP_SupportHeartbeatPdu,
        FreeRDP_SuppressOutput, FreeRDP_UnicodeInput}) {
    freerdp_settings_set_bool(settings, key, TRUE);
  }
}

void Peer::registerCallbacks() {
  peer_->PostConnect = [](freerdp_peer* peer) -> BOOL {
    const rdpSettings* const settings = peer->context->settings;
    printEvent("logon", R"("username":"%s","domain":"%s")", getText(settings, FreeRDP_Username),
               getText(settings, FreeRDP_Domain));
    printLayout(freerdp_settings_get_uint32(settings, FreeRDP_DesktopWidth),
                freerdp_settings_get_uint32(settings, FreeRDP_DesktopHeight),
                freerdp_settings_get_uint32(settings, FreeRDP_DesktopScaleFactor));
    return TRUE;
  };
  peer_->Activate = [](freerdp_peer*) -> BOOL { return TRUE; };

  rdpInput* const input = peer_->context->input;
  input->KeyboardEvent = [](rdpInput*, UINT16 flags, UINT8 code) -> BOOL {
    const int prefix =
        (flags & KBD_FLAGS_EXTENDED ? 0xe000 : 0) | (flags & KBD_FLAGS_EXTENDED1 ? 0xe100 : 0);
    printEvent("key", R"("scancode":%d,"isDown":%s)", prefix | code,
               formatBoolean(!(flags & KBD_FLAGS_RELEASE)));
    return TRUE;
  };
  input->UnicodeKeyboardEvent = [](rdpInput*, UINT16 flags, UINT16 codeUnit) -> BOOL {
    printEvent("unicode", R"("codeUnit":%d,"isDown":%s)", codeUnit,
               formatBoolean(!(flags & KBD_FLAGS_RELEASE)));
    return TRUE;
  };
  input->MouseEvent = [](rdpInput*, UINT16 flags, UINT16 x, UINT16 y) -> BOOL {
    printEvent("pointer", R"("flags":%d,"x":%d,"y":%d)", flags, x, y);
    return TRUE;
  };
  peer_->context->update->SuppressOutput = [](rdpContext*, BYTE isAllowed,
                                              const RECTANGLE_16*) -> BOOL {
    printEvent("hidden", R"("isHidden":%s)", formatBoolean(!isAllowed));
    return TRUE;
  };
}

void Peer::openChannels() {
  if (!clipboard_ &&
      WTSVirtualChannelManagerIsChannelJoined(channelManager_, CLIPRDR_SVC_CHANNEL_NAME)) {
    clipboard_ = std::make_unique<Clipboard>(peer_->context, channelManager_);
  }
  if (display_ == nullptr &&
      WTSVirtualChannelManagerGetDrdynvcState(channelManager_) == DRDYNVC_STATE_READY) {
    openDisplayChannel();
    graphics_->openPipeline(channelManager_);
  }
}

void Peer::openDisplayChannel() {
  display_ = disp_server_context_new(channelManager_);
  display_->custom = this;
  display_->rdpcontext = peer_->context;
  display_->MaxNumMonitors = 1;
  display_->MaxMonitorAreaFactorA = DISPLAY_CONTROL_MAX_MONITOR_WIDTH;
  display_->MaxMonitorAreaFactorB = DISPLAY_CONTROL_MAX_MONITOR_HEIGHT;
  display_->DispMonitorLayout = [](DispServerContext* channel,
                                   const DISPLAY_CONTROL_MONITOR_LAYOUT_PDU* pdu) -> UINT {
    Peer& self = *static_cast<Peer*>(channel->custom);
    const DISPLAY_CONTROL_MONITOR_LAYOUT& layout = pdu->Monitors[0];
    printLayout(layout.Width, layout.Height, layout.DesktopScaleFactor);
    const std::lock_guard lock(self.layoutMutex_);
    self.requestedLayout_ = layout;
    return CHANNEL_RC_OK;
  };
  display_->Open(display_);
}

void Peer::updateDesktop() {
  graphics_->handleMessages();
  if (options_.hasDynamicChannels && !graphics_->isPipelineReady()) {
    return;
  }
  if (!std::exchange(isReady_, true)) {
    if (display_ != nullptr) {
      display_->DisplayControlCaps(display_);
    }
    const rdpSettings* const settings = peer_->context->settings;
    graphics_->showPicture(freerdp_settings_get_uint32(settings, FreeRDP_DesktopWidth),
                           freerdp_settings_get_uint32(settings, FreeRDP_DesktopHeight));
  }
  {
    const std::lock_guard lock(layoutMutex_);
    if (const auto layout = std::exchange(requestedLayout_, std::nullopt)) {
      graphics_->showPicture(layout->Width, layout->Height);
    }
  }
  // One command a pass, so that its output is sent before the next one runs.
  std::string text;
  std::getline(commands_, text);
  partialCommand_ += text;
  if (commands_.eof()) {
    commands_.clear();
  } else {
    runCommand(std::exchange(partialCommand_, ""));
  }
}

// rdp-server.ts declares the commands and the order of their arguments.
void Peer::runCommand(const std::string& line) {
  std::istringstream words(line);
  const auto readWord = [&] {
    std::string word;
    words >> word;
    return word;
  };
  const auto readNumber = [&] { return static_cast<UINT32>(std::stoul(readWord())); };
  const auto readShort = [&] { return static_cast<UINT16>(readNumber()); };
  const auto readArea = [&] { return Area{readShort(), readShort(), readShort(), readShort()}; };
  rdpContext* const context = peer_->context;

  const std::string name = readWord();
  if (name == "fill") {
    const Area area = readArea();
    graphics_->fillArea(area, readNumber());
  } else if (name == "drawText") {
    const Area area = readArea();
    graphics_->drawText(area, readNumber());
  } else if (name == "resize") {
    const UINT16 width = readShort();
    graphics_->showPicture(width, readShort());
  } else if (name == "setCursor") {
    const UINT16 hotspotX = readShort();
    sendCursor(hotspotX, readShort());
  } else if (name == "setSystemCursor") {
    const POINTER_SYSTEM_UPDATE update{readNumber() != 0 ? UINT32{SYSPTR_DEFAULT} : SYSPTR_NULL};
    context->update->pointer->PointerSystem(context, &update);
  } else if (name == "moveCursor") {
    const POINTER_POSITION_UPDATE update{readNumber(), readNumber()};
    context->update->pointer->PointerPosition(context, &update);
  } else if (name == "copyText") {
    clipboard_->offerText(readWord());
  } else if (name == "sendHeartbeat") {
    freerdp_heartbeat_send_heartbeat_pdu(peer_, readNumber(), /*count1=*/1, /*count2=*/0);
  } else if (name == "redirect") {
    rdpRedirection* const redirection = redirection_new();
    redirection_set_string_option(redirection, LB_TARGET_NET_ADDRESS, readWord().c_str());
    peer_->SendServerRedirection(peer_, redirection);
    redirection_free(redirection);
  } else if (name == "disconnect") {
    freerdp_set_error_info(context->rdp, readNumber());
    peer_->Close(peer_);
    isClosed_ = true;
  } else {
    throw std::invalid_argument("unknown command: " + line);
  }
}

// The cursor is 16 by 16 pixels: opaque orange above, transparent below.
void Peer::sendCursor(UINT16 hotspotX, UINT16 hotspotY) {
  constexpr UINT16 kSize = 16;
  // The rows of both masks run from the bottom.
  std::array<UINT32, kSize * kSize> colors{};
  std::fill(colors.begin() + colors.size() / 2, colors.end(), 0xffff8000);
  std::array<BYTE, kSize * kSize / 8> transparencyBits{};
  std::fill_n(transparencyBits.begin(), transparencyBits.size() / 2, 0xff);

  POINTER_NEW_UPDATE update{};
  update.xorBpp = 32;
  POINTER_COLOR_UPDATE& cursor = update.colorPtrAttr;
  cursor.hotSpotX = hotspotX;
  cursor.hotSpotY = hotspotY;
  cursor.width = kSize;
  cursor.height = kSize;
  cursor.lengthXorMask = sizeof(colors);
  cursor.xorMaskData = reinterpret_cast<BYTE*>(colors.data());
  cursor.lengthAndMask = sizeof(transparencyBits);
  cursor.andMaskData = transparencyBits.data();
  peer_->context->update->pointer->PointerNew(peer_->context, &update);
}
