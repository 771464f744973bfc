package app.foldaway.widgets

import android.app.PendingIntent
import android.content.Context
import android.content.Intent
import android.content.res.Configuration
import android.graphics.Color
import android.net.Uri
import android.os.Build
import android.widget.RemoteViews
import org.json.JSONObject

/** Converts the nodes from android_views.js to RemoteViews. */
class RemoteViewsBuilder(private val context: Context) {
    fun buildViews(node: JSONObject): RemoteViews {
        val remoteViews = loadLayout(node.getString("layout"))
        val views = node.getJSONObject("views")
        for (name in views.keys()) {
            bindView(remoteViews, getResourceId("id", name), views.getJSONObject(name))
        }
        return remoteViews
    }

    fun buildPlaceholder(): RemoteViews {
        val remoteViews = loadLayout("widget_placeholder")
        val launchIntent = context.packageManager.getLaunchIntentForPackage(context.packageName)
        if (launchIntent != null) {
            remoteViews.setOnClickPendingIntent(getResourceId("id", "widget_root"), createPendingIntent(launchIntent))
        }
        return remoteViews
    }

    private fun bindView(remoteViews: RemoteViews, viewId: Int, view: JSONObject) {
        if (view.has("text")) remoteViews.setTextViewText(viewId, view.getString("text"))
        if (view.has("image")) remoteViews.setImageViewResource(viewId, getResourceId("drawable", view.getString("image")))
        if (view.has("color")) setColorPair(remoteViews, viewId, "setTextColor", view.getJSONObject("color"))
        if (view.has("tint")) setColorPair(remoteViews, viewId, "setColorFilter", view.getJSONObject("tint"))
        if (view.has("url")) {
            // setPackage keeps the intent from another app that registers the same scheme.
            val intent = Intent(Intent.ACTION_VIEW, Uri.parse(view.getString("url"))).setPackage(context.packageName)
            remoteViews.setOnClickPendingIntent(viewId, createPendingIntent(intent))
        }
        val children = view.optJSONArray("children") ?: return
        remoteViews.removeAllViews(viewId)
        for (index in 0 until children.length()) {
            remoteViews.addView(viewId, buildViews(children.getJSONObject(index)))
        }
    }

    private fun setColorPair(remoteViews: RemoteViews, viewId: Int, methodName: String, colorPair: JSONObject) {
        val light = Color.parseColor(colorPair.getString("light"))
        val dark = Color.parseColor(colorPair.getString("dark"))
        if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.S) {
            remoteViews.setColorInt(viewId, methodName, light, dark)
        } else {
            val nightMode = context.resources.configuration.uiMode and Configuration.UI_MODE_NIGHT_MASK
            remoteViews.setInt(viewId, methodName, if (nightMode == Configuration.UI_MODE_NIGHT_YES) dark else light)
        }
    }

    private fun createPendingIntent(intent: Intent) =
        PendingIntent.getActivity(context, 0, intent, PendingIntent.FLAG_IMMUTABLE)

    private fun loadLayout(name: String) = RemoteViews(context.packageName, getResourceId("layout", name))

    private fun getResourceId(type: String, name: String) =
        context.resources.getIdentifier(name, type, context.packageName)
}
