"""GStreamer's ONVIF RTSP server on loopback, with Digest authentication.

Usage: onvif_backchannel_server.py PCMU|PCMA USERNAME PASSWORD OUTPUT_PATH
Prints its port, then writes backchannel audio to OUTPUT_PATH as 16-bit PCM.
"""

import sys

import gi

gi.require_version("Gst", "1.0")
gi.require_version("GstRtsp", "1.0")
gi.require_version("GstRtspServer", "1.0")
from gi.repository import GLib, Gst, GstRtsp, GstRtspServer

CODECS = {
    "PCMU": (0, "rtppcmudepay", "mulawdec"),
    "PCMA": (8, "rtppcmadepay", "alawdec"),
}
ROLE = "user"


def create_factory(encoding, output_path):
    payload_type, depayloader, decoder = CODECS[encoding]
    factory = GstRtspServer.RTSPOnvifMediaFactory.new()
    factory.set_media_gtype(GstRtspServer.RTSPOnvifMedia)
    factory.set_launch("( audiotestsrc is-live=true ! mulawenc ! rtppcmupay name=pay0 )")
    factory.set_backchannel_launch(
        "( capsfilter name=depay_backchannel"
        f' caps="application/x-rtp,media=audio,payload={payload_type},'
        f'clock-rate=8000,encoding-name={encoding}"'
        f" ! {depayloader} ! {decoder}"
        f' ! filesink location="{output_path}" buffer-mode=unbuffered async=false )'
    )
    permissions = GstRtspServer.RTSPPermissions()
    for permission in ("media.factory.access", "media.factory.construct"):
        permissions.add_permission_for_role(ROLE, permission, True)
    factory.set_permissions(permissions)
    return factory


def create_auth(username, password):
    token = GstRtspServer.RTSPToken()
    token.set_string("media.factory.role", ROLE)
    auth = GstRtspServer.RTSPAuth()
    auth.set_supported_methods(GstRtsp.RTSPAuthMethod.DIGEST)
    auth.add_digest(username, password, token)
    return auth


def run_server(encoding, username, password, output_path):
    Gst.init(None)
    server = GstRtspServer.RTSPOnvifServer.new()
    server.set_address("127.0.0.1")
    server.set_service("0")
    server.set_auth(create_auth(username, password))
    server.get_mount_points().add_factory("/camera", create_factory(encoding, output_path))
    server.attach(None)
    print(server.get_bound_port(), flush=True)
    GLib.MainLoop().run()


run_server(*sys.argv[1:])
